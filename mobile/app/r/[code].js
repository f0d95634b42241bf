export { InvitationLink as default } from "@/screens/sign-in/invitation-link";
