package main

import (
	"cmp"
	"fmt"
	"io"
	"strconv"

	"github.com/spf13/cobra"

	"saybite/internal/adminapi"
	"saybite/internal/adminclient"
	"saybite/internal/importer"
)

const phaseReconnecting importer.Phase = "reconnecting"

type jobAction func(command *cobra.Command, client *adminclient.Client, jobID int64) error

func newJobsCommand() *cobra.Command {
	remote := &remoteFlags{}
	group := newCommandGroup("jobs", "List, watch and cancel the imports of a running server",
		&cobra.Command{Use: "list", Short: "List the latest jobs", Args: cobra.NoArgs, RunE: func(command *cobra.Command, _ []string) error {
			return listJobs(command, remote)
		}},
		newJobSubcommand("watch ID", "Show a job's progress, and then its report", remote, watchJob),
		newJobSubcommand("cancel ID", "Cancel a job", remote, cancelJob),
	)
	remote.registerFlags(group)
	return group
}

func newJobSubcommand(usage, description string, remote *remoteFlags, action jobAction) *cobra.Command {
	return &cobra.Command{Use: usage, Short: description, Args: cobra.ExactArgs(1), RunE: func(command *cobra.Command, args []string) error {
		jobID, err := strconv.ParseInt(args[0], 10, 64)
		if err != nil {
			return fmt.Errorf("ID must be a number from `saybite jobs list`, not %q", args[0])
		}
		client, err := remote.connectToServer(command)
		if err != nil {
			return err
		}
		return action(command, client, jobID)
	}}
}

func listJobs(command *cobra.Command, remote *remoteFlags) error {
	client, err := remote.connectToServer(command)
	if err != nil {
		return err
	}
	jobs, err := client.ListJobs(command.Context())
	if err != nil {
		return err
	}
	return printJobs(command.OutOrStdout(), jobs)
}

func printJobs(output io.Writer, jobs []adminapi.Job) error {
	if len(jobs) == 0 {
		fmt.Fprintln(output, "There are no jobs. Start one with `saybite import FILE --server URL --email ADDRESS`.")
		return nil
	}
	table := newTableWriter(output)
	fmt.Fprintln(table, "ID\tDATASET\tSTATUS\tPROGRESS\tATTEMPTS\tCREATED (UTC)\tOPERATOR")
	for _, job := range jobs {
		fmt.Fprintf(table, "%d\t%s\t%s\t%d%%\t%d\t%s\t%s\n",
			job.ID, job.Dataset, job.Status, job.Percent, job.AttemptCount, formatUTCTime(job.CreatedAt), job.OperatorEmail)
	}
	return table.Flush()
}

// watchJob prints the report of a job that succeeds, and returns an error for any other outcome.
func watchJob(command *cobra.Command, client *adminclient.Client, jobID int64) error {
	job, err := waitForJobEnd(command, client, jobID)
	switch {
	case err != nil:
		return err
	case job.Status == adminapi.JobStatusFailed:
		return fmt.Errorf("job %d failed: %s", jobID, job.Report)
	case job.Status == adminapi.JobStatusCanceled:
		return fmt.Errorf("job %d was canceled", jobID)
	}
	fmt.Fprint(command.OutOrStdout(), job.Report)
	return nil
}

// cancelJob waits for the outcome, because a running import can commit before its worker reacts.
func cancelJob(command *cobra.Command, client *adminclient.Client, jobID int64) error {
	if err := client.CancelJob(command.Context(), jobID); err != nil {
		return err
	}
	job, err := waitForJobEnd(command, client, jobID)
	if err != nil {
		return err
	}
	if job.Status != adminapi.JobStatusCanceled {
		return fmt.Errorf("job %d %s before it could be canceled", jobID, job.Status)
	}
	fmt.Fprintf(command.OutOrStdout(), "Canceled job %d.\n", jobID)
	return nil
}

func waitForJobEnd(command *cobra.Command, client *adminclient.Client, jobID int64) (adminapi.Job, error) {
	bar := newProgressBar(command.ErrOrStderr())
	defer bar.close()
	var latest adminapi.Job
	showLatest := func() {
		bar.showProgress(importer.Progress{Phase: importer.Phase(cmp.Or(latest.Phase, string(latest.Status))), Percent: latest.Percent})
	}
	err := client.WatchJob(command.Context(), jobID, adminclient.JobListener{
		OnChange: func(job adminapi.Job) {
			latest = job
			if job.Status == adminapi.JobStatusQueued && job.Report != "" {
				bar.printLine(fmt.Sprintf("Attempt %d ended because %s. The job is queued again.", job.AttemptCount, job.Report))
			}
			showLatest()
		},
		OnConnect:    showLatest,
		OnDisconnect: func() { bar.showProgress(importer.Progress{Phase: phaseReconnecting, Percent: latest.Percent}) },
	})
	hasReceivedState, isInterrupted := latest.Status != "", command.Context().Err() != nil
	if err != nil && (hasReceivedState || isInterrupted) {
		err = fmt.Errorf("%w\nJob %d continues on the server. Use `saybite jobs watch %[2]d` or `saybite jobs cancel %[2]d`", err, jobID)
	}
	return latest, err
}
