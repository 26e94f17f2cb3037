export * from "./AccountMenuButton";
export * from "./CredentialFields";
export * from "./FieldScene";
export * from "./ProfileForm";
