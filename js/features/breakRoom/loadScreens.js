/** The website downloads the games as a separate chunk. The phone's release bundle already contains them. */
export const loadScreens = () => import(/* webpackChunkName: "breakRoom" */ './screens');
