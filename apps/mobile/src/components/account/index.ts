export * from "./AccountMenuButton";
export * from "./CredentialFields";
export * from "./FieldScene";
export * from "./LinkRequest";
export * from "./OpenedLink";
export * from "./ProfileForm";
