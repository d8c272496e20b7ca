/** A finding is overdue from the day after its due date. Both are ISO days. */
export function isOverdue(dueDate: string | null, day: string): boolean {
  return dueDate !== null && dueDate < day;
}
