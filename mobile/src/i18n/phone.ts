/** Formats a North American E.164 number as "+1 (415) 555-0132", and returns any other number unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '+1 ($1) $2-$3')
}
