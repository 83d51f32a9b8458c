import { resettable } from '../resettable';

export const fakeSharing = resettable(() => ({ shared: [] }));

export const shareAsync = async (uri, options) => void fakeSharing.shared.push({ uri, ...options });
