// The sign-in pop-up's last stop. Loading the app here would take the store from the main window,
// so this sends the message that expo-web-browser waits for, which is keyed by the OAuth state.
const state = new URLSearchParams(location.hash.slice(1)).get("state");
if (window.opener) {
  window.opener.postMessage({ url: location.href, expoSender: state }, location.origin);
} else {
  location.replace("/");
}
