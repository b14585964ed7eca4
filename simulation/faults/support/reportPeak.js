// Loaded into a server's process with --import.
process.on('exit', () =>
  console.error(`peak memory: ${process.resourceUsage().maxRSS} KiB`),
);
