export function SuggestionChip(_props: {
  description: string;
  amountCents: number | null;
  categoryId: string | null;
  onAccept: (categoryId: string) => void;
}): null {
  return null;
}
