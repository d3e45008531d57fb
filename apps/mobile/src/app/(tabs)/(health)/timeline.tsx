export { TimelineScreen as default } from '../../../features/timeline/timeline-screen';
