// An installed app runs once, so nothing else uses its storage.
export const onStoredElsewhere = () => () => {};

export const inOneTab = (_name, task) => task();
