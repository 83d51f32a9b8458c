declare module 'street-types' {
  /** The street suffixes of USPS Publication 28, in capitals. */
  const streetTypes: { suffix: string; standardAbbr: string; abbrs: string[] }[];
  export default streetTypes;
}
