export const breakRoomRoutes = [];
