/** Only a browser has a tab to name. */
export function DocumentTitle(_props: { title: string }) {
  return null;
}
