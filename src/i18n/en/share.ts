export const share = {title: 'Share play'};
