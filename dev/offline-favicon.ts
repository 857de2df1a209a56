// A browser fetches the tab's icon again at each change of screen, and logs an
// error each time that it is offline. A copy in memory needs no fetch.
const link = document.querySelector<HTMLLinkElement>("link[rel~=icon]");
if (link) {
  void fetch(link.href)
    .then((response) => response.blob())
    .then((icon) => (link.href = URL.createObjectURL(icon)));
}
