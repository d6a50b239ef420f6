import {
  friendQuerySchema,
  qrCodeCreateSchema,
  qrCodeScanSchema,
} from '@daybench/rules/friends/friendSchemas';

export function registerFriendRoutes(api, { friends, qrCodes }) {
  api.post('/me/qr', { body: qrCodeCreateSchema, hasSecret: true }, ({ user, body }) =>
    qrCodes.issueCode(user, body.nonce),
  );
  api.post('/friends/scan', { body: qrCodeScanSchema }, ({ user, body }) =>
    qrCodes.scanCode(user, body.payload),
  );
  api.get('/friends', { query: friendQuerySchema }, ({ user, query }) => friends.listFriends(user, query));
  api.get('/friends/:userId', {}, ({ user, params }) => friends.viewFriend(user, params.userId));
  api.post('/friends/:userId/accept', {}, ({ user, params }) => friends.acceptRequest(user, params.userId));
  api.delete('/friends/:userId', {}, ({ user, params }) => friends.removeFriend(user, params.userId));
}
