/**
 * Prefills the Server field on Enrolment, such as 'https://track.example.com'.
 * An invitation's QR code carries its own address, so this may stay blank.
 */
export const SERVER_ADDRESS = '';
