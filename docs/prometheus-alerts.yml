# Alert rules for a scrape job named patient-portal. See monitoring.md.
groups:
  - name: patient-portal
    rules:
      - alert: PortalProcessDown
        expr: up{job="patient-portal"} == 0
        for: 2m
        labels: { severity: critical }
        annotations: { summary: '{{ $labels.instance }} does not respond.' }

      - alert: PortalRequestsFailing
        expr: >
          sum(rate(portal_http_requests_total{status=~"5.."}[5m]))
          / sum(rate(portal_http_requests_total[5m])) > 0.02
        for: 5m
        labels: { severity: critical }
        annotations: { summary: Over 2% of requests fail. Check the database and the storage. }

      - alert: PortalSignInMailDelayed
        expr: max(portal_oldest_job_age_seconds{queue="send-sign-in-mail"}) > 60
        for: 1m
        labels: { severity: critical }
        annotations: { summary: Patients are waiting for sign-in codes. Check the SMTP relay. }

      - alert: PortalMailFailing
        expr: >
          sum(rate(portal_mail_attempts_total{outcome="failed"}[10m]))
          / sum(rate(portal_mail_attempts_total[10m])) > 0.5
        for: 2m
        labels: { severity: critical }
        annotations: { summary: Most emails fail. Check the SMTP relay. }

      - alert: PortalJobsDelayed
        expr: max by (queue) (portal_oldest_job_age_seconds) > 600
        for: 2m
        labels: { severity: warning }
        annotations: { summary: 'A job in {{ $labels.queue }} has waited over 10 minutes.' }

      - alert: PortalPatientReadsSlow
        expr: >
          histogram_quantile(0.99, sum by (le) (rate(
            portal_http_request_duration_seconds_bucket{method="GET", route=~"/v1/profiles.*"}[5m]
          ))) > 1
        for: 10m
        labels: { severity: warning }
        annotations:
          { summary: Reads take over a second. Check the pools and the event loop delay. }

      - alert: PortalPushesFailing
        expr: >
          sum by (platform) (rate(portal_push_attempts_total{outcome="failed"}[15m]))
          / sum by (platform) (rate(portal_push_attempts_total[15m])) > 0.5
        for: 15m
        labels: { severity: warning }
        annotations: { summary: 'Most {{ $labels.platform }} pushes fail. Check the credentials.' }

      # Repeat this rule for each route that the hospital feeds, with that feed's longest normal pause.
      - alert: PortalImportsStopped
        expr: >
          time() - max(max_over_time(
            portal_last_import_timestamp_seconds{route="/v1/back-office/hl7-messages"}[7d]
          )) > 2 * 3600
        labels: { severity: warning }
        annotations: { summary: No HL7 message has been accepted for 2 hours. }
