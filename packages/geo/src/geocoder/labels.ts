export function houseLabel(number: string, street: string, numberFirst: boolean): string {
  return numberFirst ? `${number} ${street}` : `${street} ${number}`;
}

export function withLocality(name: string, locality: string): string {
  return locality && locality !== name ? `${name}, ${locality}` : name;
}
