/** `blocked`: the system will not ask again, so only its settings can allow it. */
export type Permission = 'granted' | 'undecided' | 'refused' | 'blocked';

export function toPermission(answer: { status: string; canAskAgain: boolean }): Permission {
  if (answer.status === 'granted') return 'granted';
  if (answer.status === 'undetermined') return 'undecided';
  return answer.canAskAgain ? 'refused' : 'blocked';
}
