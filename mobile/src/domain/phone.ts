const TEN_DIGIT_NUMBER = /(\d{3})\D{0,2}(\d{3})\D?(\d{4})/;

/** Returns the number to dial. An extension is dropped: its digits would dial a wrong number. */
function getDialString(phone: string): string {
  const match = TEN_DIGIT_NUMBER.exec(phone);
  return match ? `+1${match.slice(1).join('')}` : phone.replace(/\D/g, '');
}

export function getDialUrl(phone: string): string {
  return `tel:${getDialString(phone)}`;
}

export function getTextUrl(phone: string): string {
  return `sms:${getDialString(phone)}`;
}

/** Separates the digits, so that a screen reader does not read "211" as two hundred eleven. */
export function getSpokenPhone(phone: string): string {
  return phone.replaceAll('-', ', ').replace(/\d(?=\d)/g, '$& ');
}
