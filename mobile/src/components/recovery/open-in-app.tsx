/** The app itself has nowhere to hand a link on to. */
export const OpenInApp: (props: { secret: string }) => null = () => null;
