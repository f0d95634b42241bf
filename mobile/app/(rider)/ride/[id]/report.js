export { ReportScreen as default } from "@/screens/safety/report-screen";
