/** An enrolled device with no app. `upload(text)` posts an event and gives the status. */
export async function enrolClient(deployment, { url }) {
  async function post(path, body, headers) {
    const reply = await fetch(url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body,
    });
    return { status: reply.status, body: await reply.json() };
  }
  const enrolment = { ...(await deployment.enrolment()), deviceId: 'phone' };
  const { body: session } = await post('/enrol', JSON.stringify(enrolment));
  const headers = { authorization: `Bearer ${session.accessToken}` };
  return {
    session,
    upload: async text => (await post('/events', text, headers)).status,
  };
}
