export const serviceError = (code, cause) =>
  Object.assign(new Error(cause?.message ?? code), {code, cause});

// For `.catch()`: gives a library's failure one of the app's own codes.
export const failAs = code => cause => {
  throw serviceError(code, cause);
};
