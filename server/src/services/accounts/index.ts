export { createAccounts } from "../../routes/accounts";
