/** Makes a reply a file to save, under a name that any system takes. */
export function setDownload(reply, type, name) {
  reply
    .type(type)
    .header(
      'content-disposition',
      `attachment; filename="${name.replace(/[^\w.-]+/g, '_')}"`,
    );
}
