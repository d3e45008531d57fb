interface Service {
  stop: () => Promise<void>;
}

function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}

/** Starts a service, stops it on SIGINT or SIGTERM, and exits. A failure exits with code 1. */
export async function runUntilSignal(startService: () => Promise<Service>): Promise<never> {
  try {
    const service = await startService();
    await waitForTerminationSignal();
    await service.stop();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
  process.exit(0);
}
