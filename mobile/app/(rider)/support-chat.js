export { GeneralChatScreen as default } from "@/screens/support/ticket-screen";
