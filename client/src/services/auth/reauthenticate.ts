export { reauthenticate } from "@/components/auth/reauthenticate";
