package testdb

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// ProxyMode selects what a Proxy does with a new connection.
type ProxyMode int

const (
	// Forwarding connects the client to PostgreSQL.
	Forwarding ProxyMode = iota
	// Refusing closes the connection, like a server that is restarting.
	Refusing
	// Unresponsive keeps the connection open and sends nothing, like a network partition.
	Unresponsive
)

// Proxy is a TCP proxy that simulates a database outage without affecting other tests.
type Proxy struct {
	// URL addresses the database through the proxy.
	URL string

	targetNetwork string
	targetAddress string

	mutex       sync.Mutex
	mode        ProxyMode
	connections []net.Conn
}

// StartProxy returns a forwarding proxy for databaseURL, which stops when the test ends.
func StartProxy(t testing.TB, databaseURL string) *Proxy {
	t.Helper()
	target, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	host, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)

	proxy := &Proxy{URL: SetParameters(t, databaseURL, map[string]string{"host": host, "port": port})}
	proxy.targetNetwork, proxy.targetAddress = pgconn.NetworkAddress(target.Host, target.Port)
	go proxy.acceptConnections(listener)
	t.Cleanup(func() {
		listener.Close()
		proxy.SetMode(Refusing)
	})
	return proxy
}

// SetMode closes every open connection and applies mode to new ones.
func (p *Proxy) SetMode(mode ProxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		connection.Close()
	}
	p.mode, p.connections = mode, nil
}

func (p *Proxy) acceptConnections(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		switch p.registerConnection(client) {
		case Forwarding:
			go p.forwardConnection(client)
		case Refusing:
			client.Close()
		case Unresponsive:
		}
	}
}

func (p *Proxy) registerConnection(client net.Conn) ProxyMode {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return p.mode
}

// forwardConnection copies in both directions until either side closes.
func (p *Proxy) forwardConnection(client net.Conn) {
	defer client.Close()
	server, err := net.Dial(p.targetNetwork, p.targetAddress)
	if err != nil {
		return
	}
	go func() {
		defer server.Close()
		_, _ = io.Copy(server, client)
	}()
	_, _ = io.Copy(client, server)
}
