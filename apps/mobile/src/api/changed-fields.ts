/** An edit sends only these, so that it does not revert what another phone has changed meanwhile. */
export function pickChangedFields<Fields extends object>(
  initialFields: NoInfer<Partial<Fields>>,
  editedFields: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(editedFields).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialFields[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
