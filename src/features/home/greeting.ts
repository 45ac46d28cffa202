/** `hour` is the device's local hour, from 0 to 23. Hours before 4 count as `evening`. */
export function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function getFirstName(fullName: string): string {
  const [firstName = fullName] = fullName.split(/\s+/);
  return firstName;
}
