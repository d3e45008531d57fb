export { AccessLogScreen as default } from '../../../../features/access-log/access-log-screen';
