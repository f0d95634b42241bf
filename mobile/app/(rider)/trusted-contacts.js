export { ContactsScreen as default } from "@/screens/safety/contacts-screen";
