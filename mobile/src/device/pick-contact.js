import { phoneInput } from "@payana/common/inputs.js";
import { Contact, requestPermissionsAsync } from "expo-contacts";

/** Asks for contacts access only now, when the rider has chosen to pick someone. */
export async function pickContact() {
  if (!(await requestPermissionsAsync()).granted) return { denied: true };
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
  const numbers = phones.map(({ number }) => number);
  return { name, phone: numbers.find((number) => phoneInput.safeParse(number).success) ?? numbers[0] ?? "" };
}
