const APP_BUNDLES = ['app:///index.android.bundle', 'app:///main.jsbundle'];
const ERROR_TYPE = /^(\w*(Error|Exception)|Invariant Violation)$/;
const FUNCTION_NAME = /^[\w$.?<>]+$/;

// The lines of a long message can be parsed as frames, so only those that
// point into the app's bundle are kept, and never a name that it quotes.
const bareFrames = ({stacktrace, value = ''}) =>
  (stacktrace?.frames ?? [])
    .filter(frame => APP_BUNDLES.includes(frame.filename))
    .map(({filename, function: name = '?', lineno, colno}) => ({
      filename,
      function: FUNCTION_NAME.test(name) && !value.includes(name) ? name : '?',
      lineno,
      colno,
      in_app: true,
    }));

const bareException = exception => ({
  type: ERROR_TYPE.test(exception.type) ? exception.type : 'Error',
  stacktrace: {frames: bareFrames(exception)},
  // The native SDK reads this to put a fatal report on disk before the app ends.
  mechanism: exception.mechanism && {
    type: exception.mechanism.type,
    handled: exception.mechanism.handled,
  },
});

// Builds the report anew from what may leave the phone: the error's type, its
// frames and the app's version. Messages can quote records, so they stay.
export const bareCrashEvent = event =>
  event.exception?.values?.length
    ? {
        event_id: event.event_id,
        timestamp: event.timestamp,
        platform: 'javascript',
        level: event.level,
        release: event.release,
        dist: event.dist,
        exception: {values: event.exception.values.map(bareException)},
      }
    : null;
