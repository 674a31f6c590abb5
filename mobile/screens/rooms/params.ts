export type RoomsParams = {
  Room: { roomId: string };
};
