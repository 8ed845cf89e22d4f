const MAX_FILE_NAME_LENGTH = 80;

/** Keeps letters and digits and joins the rest with hyphens: `M/V Sea Tern` gives `M-V-Sea-Tern`. */
export function sanitizeFileName(name: string): string {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['daytank'];
  return [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
}
