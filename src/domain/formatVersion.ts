/** Carried by device rows, backup files and shares. Any new stored field raises it. */
export const FORMAT_VERSION = 1;
