/** "call Acme Hauling on 217-555-0100", to end a sentence with. */
export function howToReach({ name, phone, email }: { name: string; phone: string; email?: string }): string {
  if (phone) return `call ${name} on ${phone}`;
  return email ? `contact ${name} at ${email}` : `contact ${name}`;
}

/** A dialler reads letters as digits, so an extension follows a comma, which is its pause. */
export function telUrl(phone: string): string {
  return `tel:${phone.replace(/ext|x/i, ',').replace(/[^\d+,]/g, '')}`;
}
