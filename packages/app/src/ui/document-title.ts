/** A phone has no window title. */
export function useDocumentTitle(_title: string | null): void {}
