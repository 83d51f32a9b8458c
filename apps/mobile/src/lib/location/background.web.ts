// A browser gives positions only to an open page, which the duty service's timer covers.
export const onBackgroundReading = () => undefined;
export const startBackgroundUpdates = async () => false;
export const stopBackgroundUpdates = async () => undefined;
