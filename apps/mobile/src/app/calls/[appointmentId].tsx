export { CallScreen as default } from '../../features/video-calls/call-screen';
