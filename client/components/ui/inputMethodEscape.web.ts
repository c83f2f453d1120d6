import type * as Phone from "./inputMethodEscape";

/** What browsers give as the code of a key that an input method took. Safari gives no other sign. */
const TAKEN_KEY = 229;

/** react-native-web closes a modal as Escape is let go, even one that only dismissed candidates. */
export const leaveEscapeToInputMethod: typeof Phone.leaveEscapeToInputMethod = () => {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let wasTaken = false;
  addEventListener(
    "keydown",
    (key) =>
      void (wasTaken = key.isComposing || key.keyCode === TAKEN_KEY || (key.repeat && wasTaken)),
    options,
  );
  addEventListener(
    "keyup",
    (key) => wasTaken && key.key === "Escape" && key.stopPropagation(),
    options,
  );
  return () => listening.abort();
};
