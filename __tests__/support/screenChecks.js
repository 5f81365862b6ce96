// Assertions on what a driver shows, for Jest's screens and Chromium alike.
export const screenChecks = app => ({
  // The texts of everything with this testID. None at all if none are given.
  sees: (id, ...texts) =>
    app.eventually(async () => expect(await app.texts(id)).toEqual(texts)),

  // One of the things with this testID holds each of these.
  mentions: (id, ...parts) =>
    app.eventually(async () => {
      const all = (await app.texts(id)).join('\n');
      parts.forEach(part => expect(all).toContain(part));
    }),

  holds: (field, text) =>
    app.eventually(async () =>
      expect(await app.value(`field-${field}`)).toBe(text),
    ),
});
