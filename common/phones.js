/** `+91 98450 12345`. Any other kind of number is left as it is. */
export const formatPhone = (phone) => phone.replace(/^(\+91)(\d{5})(\d{5})$/, "$1 $2 $3");
