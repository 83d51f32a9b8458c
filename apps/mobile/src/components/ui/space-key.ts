/** A phone activates every role alike; see the web twin. */
export const pressOnSpace: (onPress?: () => void) => object = () => ({});
