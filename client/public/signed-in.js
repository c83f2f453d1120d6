// A provider's answer arrives in the fragment, which the app reads as it starts.
location.replace("/" + location.hash);
