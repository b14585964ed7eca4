const INVITATION = /^sct-invitation:([^\s@]+)@(https?:\/\/\S+)$/;

/** The text of an invitation's QR code. */
export const invitationText = ({ server, invitationCode }) =>
  `sct-invitation:${invitationCode}@${server}`;

export function readInvitation(text) {
  const match = INVITATION.exec(text.trim());
  return match ? { invitationCode: match[1], server: match[2] } : undefined;
}
