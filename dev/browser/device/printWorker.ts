async function requestPdf(html: string): Promise<Blob> {
  const reply = await fetch('/dev/pdf', {
    method: 'POST',
    headers: {'Content-Type': 'text/html'},
    body: html,
  });
  if (!reply.ok) {
    throw new Error(await reply.text());
  }
  return reply.blob();
}

addEventListener('connect', connection => {
  const [page] = (connection as MessageEvent).ports;
  page!.onmessage = async ({data: html, ports: [replyTo]}: MessageEvent<string>) =>
    replyTo!.postMessage(await requestPdf(html).catch(error => error));
});
