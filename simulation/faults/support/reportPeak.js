// Loaded into a server's process with --import.
process.on('exit', () =>
  console.log(`peak memory: ${process.resourceUsage().maxRSS} KiB`),
);
