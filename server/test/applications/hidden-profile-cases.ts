/** Each way in which an applicant's profile becomes hidden, as `[description, hideProfile]` rows for `it.each`. */
export const HIDDEN_PROFILE_CASES = [
  [
    'withdraws',
    ({ id, seeker }) => seeker.client.patch(`/applications/${id}/status`).send({ status: 'withdrawn' }).expect(200),
  ],
  ['deletes the account', ({ seeker }) => seeker.client.delete('/account').expect(204)],
];
