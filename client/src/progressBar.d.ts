// The package declares types for its index only, which would bundle all of its other shapes too.
declare module "react-native-progress/Bar" {
  export { Bar as default } from "react-native-progress";
}
