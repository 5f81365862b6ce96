// A refusal that the baker can act on. `code` names its text under "problem"
// in the locale files, and `params` fills that text.
export default class Problem extends Error {
  constructor(code, params = {}) {
    super(code);
    this.code = code;
    this.params = params;
  }
}

// The result of `read`, or the Problem that it threw.
export const attempt = read => {
  try {
    return read();
  } catch (error) {
    if (error instanceof Problem) return error;
    throw error;
  }
};

export const isProblem = value => value instanceof Problem;
