export async function shareTextFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  const type = name.endsWith('.csv') ? 'text/csv' : 'text/plain';
  link.href = URL.createObjectURL(new Blob([text], { type: `${type};charset=utf-8` }));
  link.download = name;
  link.click();
  // Safari reads the address only after the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
