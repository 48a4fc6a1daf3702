export function needsAlarmPermission(): boolean {
  return false;
}

export async function openAlarmSettings(): Promise<void> {}
